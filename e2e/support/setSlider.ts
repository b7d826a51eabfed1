// The browser's slider keeps half a thumb free at each end of its track.
const THUMB_SIZE = 20;

/** Clicks the track of the slider named `name` at `value`. */
export async function setSlider(page, name, value) {
  const slider = page.getByRole('slider', { name, exact: true });
  await slider.click({ trial: true });
  const { width, height } = await slider.boundingBox();
  const minimum = Number(await slider.getAttribute('aria-valuemin'));
  const maximum = Number(await slider.getAttribute('aria-valuemax'));
  const fraction = (value - minimum) / (maximum - minimum);
  const x = THUMB_SIZE / 2 + (width - THUMB_SIZE) * fraction;
  await slider.click({ position: { x, y: height / 2 } });
}
