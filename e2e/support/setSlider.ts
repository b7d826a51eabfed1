// The browser's slider keeps half a thumb free at each end of its track.
const THUMB_SIZE = 20;

/** Clicks the track of the slider named `name`, whose range is 0 to 100, at `value`. */
export async function setSlider(page, name, value) {
  const slider = page.getByRole('slider', { name, exact: true });
  await slider.click({ trial: true });
  const { width, height } = await slider.boundingBox();
  const x = THUMB_SIZE / 2 + ((width - THUMB_SIZE) * value) / 100;
  await slider.click({ position: { x, y: height / 2 } });
}
