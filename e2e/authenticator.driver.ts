import { renderSVG } from 'uqr';

export function createQrImage(text) {
  return {
    name: 'code.svg',
    mimeType: 'image/svg+xml',
    buffer: Buffer.from(renderSVG(text, { border: 4 }).replace('<svg', `<svg width="600" height="600"`)),
  };
}

export async function openScanner(app) {
  await app.openTab('Authenticator');
  await app.pressControl('Scan QR code');
}

/** Shows the preview's camera an image, which it decodes. */
export async function holdUpQrCode(app, text) {
  await app.phone.getByTestId('camera').waitFor();
  await app.chooseFiles(() => app.pressDeviceControl('Hold up a QR image'), createQrImage(text));
}

/** Leaves the pointer down. */
export async function dragHandle(app, fromIndex, toIndex) {
  const handles = app.phone.getByTestId('drag-handle');
  const { x, y, width, height } = await handles.nth(toIndex).boundingBox();
  await handles.nth(fromIndex).hover();
  await app.page.mouse.down();
  await app.page.mouse.move(x + width / 2, y + height / 2 - 20, { steps: 10 });
}
