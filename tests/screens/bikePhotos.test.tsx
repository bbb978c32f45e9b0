import { screen } from 'expo-router/testing-library';

import { press, pressInDialog, renderApp, typeText } from '../support/renderApp';
import { renderEditBikeForm, renderNewBikeForm } from '../support/renderBikes';

test('a saved photo survives a restart', async () => {
  const app = await renderEditBikeForm();
  await press('Camera: Registration slip');
  await press('Save');
  await app.relaunch('/bike/sample-commuter');
  expect(screen.getByRole('button', { name: 'View photo 1: Registration slip' })).toBeVisible();
});

test('a thumbnail opens the viewer', async () => {
  await renderNewBikeForm();
  await press('Library: Bike photos');
  await press('View photo 1: Bike photos');
  expect(screen.getByText('Pinch or double-tap to zoom.')).toBeVisible();
});

test('a viewer route with an invalid name is not found', async () => {
  await renderApp({ url: '/photo/settings.json' });
  expect(screen.getByText('Nothing here')).toBeVisible();
});

test('a refused camera permission is reported', async () => {
  const { services } = await renderNewBikeForm();
  services.photos.isCameraDenied = true;
  await press('Camera: Bike photos');
  expect(screen.getByText('Camera access is off')).toBeVisible();
});

test('a refused camera permission offers the settings', async () => {
  const { services } = await renderNewBikeForm();
  services.photos.isCameraDenied = true;
  await press('Camera: Bike photos');
  await press('Open settings');
  expect(services.links.appSettingsOpenCount).toBe(1);
});

test('the library works while the camera permission is refused', async () => {
  const { services } = await renderNewBikeForm();
  services.photos.isCameraDenied = true;
  await press('Library: Bike photos');
  expect(screen.getByText('1 / 6')).toBeVisible();
});

test('a photo that cannot be stored shows an error', async () => {
  const { services } = await renderNewBikeForm();
  services.photos.isFailing = true;
  await press('Library: Bike photos');
  expect(screen.getByText('Couldn’t add the photo')).toBeVisible();
});

test('a selection over the limit is truncated to the limit', async () => {
  const { services } = await renderNewBikeForm();
  services.photos.selectionCount = 3;
  await press('Library: Registration slip');
  expect(screen.getByText('2 / 2')).toBeVisible();
  expect(screen.queryByRole('button', { name: 'Library: Registration slip' })).toBeNull();
});

test('removing an unsaved photo deletes its file', async () => {
  const { services } = await renderNewBikeForm();
  await press('Camera: Bike photos');
  await press('Remove photo 1: Bike photos');
  await pressInDialog('Remove');
  expect(services.photos.files.size).toBe(0);
});

test('discarding the form deletes the photos that it added', async () => {
  const { services } = await renderNewBikeForm();
  await press('Camera: Bike photos');
  await press('Back');
  await pressInDialog('Discard');
  expect(services.photos.files.size).toBe(0);
});

test('the input and the photo are recovered when the process ends behind the camera', async () => {
  const app = await renderNewBikeForm();
  app.services.photos.isInterrupted = true;
  await typeText('Nickname', 'Commuter');
  await press('Camera: Registration slip');

  await app.relaunch('/bikes');
  await press('Continue editing');
  expect(screen.getByLabelText('Nickname')).toHaveDisplayValue('Commuter');
  expect(screen.getByRole('button', { name: 'View photo 1: Registration slip' })).toBeVisible();
});
