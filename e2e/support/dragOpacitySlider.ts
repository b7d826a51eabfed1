/** Drags the widget's slider, whose range is 5 to 100, to `opacity`. */
export async function dragOpacitySlider(page, opacity) {
  const slider = page.getByRole('slider', { name: 'Background opacity' });
  const { width, height } = await slider.boundingBox();
  const x = ((opacity - 5) / 95) * (width - 1);
  await slider.dragTo(slider, { targetPosition: { x, y: height / 2 } });
}
