import type { PreviewPage } from './previewPage';

const PHOTO_SIZE = { width: 2000, height: 1500 };

const DRAWINGS = {
  bike: `
    <path d="M0 0h160v88H0z" fill="#CFE3EA"/><path d="M0 88h160v32H0z" fill="#9A9894"/>
    <path d="M0 44h160v44H0z" fill="#E4D8C4"/><circle cx="138" cy="32" r="24" fill="#6FA36B"/>
    <g fill="none" stroke="#222" stroke-width="3" stroke-linecap="round" stroke-linejoin="round">
      <circle cx="44" cy="80" r="20"/><circle cx="116" cy="80" r="20"/>
      <path d="M64 52 61 43M54 42h14M100 43l-2-7h-9"/>
      <path d="M44 80 64 52 75 80zM75 80l29-25M64 52l38-3M100 43l16 37" stroke="#27407F"/>
    </g>`,
  slip: `
    <path d="M0 0h160v120H0z" fill="#8A6A4C"/><path d="M14 16h132v88H14z" fill="#FBF6D9"/>
    <g font-family="sans-serif" font-size="7" fill="#222">
      <text x="22" y="31" font-weight="bold">防犯登録カード（見本 SAMPLE）</text>
      <text x="22" y="54">登録番号　世田谷 A-123456</text>
      <text x="22" y="72">車体番号　B4K123456</text>
      <text x="22" y="90">メーカー　Bridgestone</text>
    </g>
    <path d="M22 40h116M22 60h116M22 78h116" stroke="#999" stroke-width=".5"/>`,
};

/** Presses the `PhotoField` button `buttonName` and gives the file chooser a drawn sample JPEG. */
export async function chooseSamplePhoto(
  { page, press }: PreviewPage,
  buttonName: string,
  subject: keyof typeof DRAWINGS,
): Promise<void> {
  const drawingPage = await page.context().newPage();
  await drawingPage.setViewportSize(PHOTO_SIZE);
  await drawingPage.setContent(
    `<body style="margin:0"><svg viewBox="0 0 160 120">${DRAWINGS[subject]}</svg></body>`,
  );
  const buffer = await drawingPage.screenshot({ type: 'jpeg' });
  await drawingPage.close();

  const [fileChooser] = await Promise.all([page.waitForEvent('filechooser'), press(buttonName)]);
  await fileChooser.setFiles({ name: `${subject}.jpg`, mimeType: 'image/jpeg', buffer });
}
