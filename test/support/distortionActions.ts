import { pressButton, pressTab } from './userActions';

export async function openLibrary() {
  await pressTab('Thoughts');
  await pressTab('Distortions');
}

export async function openDistortion(name) {
  await openLibrary();
  await pressButton(name);
}
