import type { CameraFacing } from '@/services/SelfieCamera';

const TEST_PICTURE_SIZE = { width: 900, height: 1200 };

const LANDSCAPE = `
  <linearGradient id="sky" x2="0" y2="1"><stop stop-color="#7db4de"/><stop offset=".55" stop-color="#e9f1ea"/></linearGradient>
  <rect width="900" height="1200" fill="url(#sky)"/>
  <circle cx="680" cy="220" r="70" fill="#fdf6dc"/>
  <path d="M0 560Q150 400 290 500T560 470T900 520V1200H0z" fill="#a3c2b4"/>
  <path d="M0 640Q220 520 450 620T900 590V1200H0z" fill="#7fae7c"/>
  <path d="M0 730Q450 670 900 740V1200H0z" fill="#6f9f52"/>
  <path d="M470 700Q430 900 250 1200H680Q520 900 490 700z" fill="#e2cba2"/>`;

const FALLEN_TREE = `
  <path d="M90 930L800 820" stroke="#6b4a2b" stroke-width="64" stroke-linecap="round"/>
  <path d="M560 860L640 730M330 890L280 780" stroke="#6b4a2b" stroke-width="22" stroke-linecap="round"/>
  <g fill="#3f6d42"><circle cx="790" cy="780" r="110"/><circle cx="650" cy="710" r="62"/><circle cx="275" cy="760" r="46"/></g>`;

const WALKER = `
  <path d="M90 1200Q110 900 370 890T650 1200z" fill="#b4491a"/>
  <rect x="325" y="800" width="90" height="120" rx="40" fill="#c98f68"/>
  <ellipse cx="370" cy="690" rx="135" ry="155" fill="#dca47c"/>
  <path d="M228 650Q240 490 370 490T512 650z" fill="#24506b"/>
  <rect x="220" y="615" width="300" height="52" rx="24" fill="#31688a"/>
  <circle cx="370" cy="480" r="34" fill="#f2e6d0"/>
  <g fill="#33261d"><circle cx="322" cy="712" r="11"/><circle cx="418" cy="712" r="11"/></g>
  <path d="M322 768Q370 812 418 768" fill="none" stroke="#33261d" stroke-width="9" stroke-linecap="round"/>`;

/** What the simulated camera sees: a walker from the front, and a blocked path from the back. */
export function getTestPictureUri(facing: CameraFacing): string {
  const { width, height } = TEST_PICTURE_SIZE;
  const content = LANDSCAPE + (facing === 'front' ? WALKER : FALLEN_TREE);
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${height}">${content}</svg>`;
  return `data:image/svg+xml;base64,${btoa(svg)}`;
}

/** Resolves with the test picture as a JPEG data URI. */
export async function captureTestPicture(facing: CameraFacing): Promise<string> {
  const image = Object.assign(new Image(), { src: getTestPictureUri(facing) });
  await image.decode();
  const canvas = Object.assign(document.createElement('canvas'), TEST_PICTURE_SIZE);
  canvas.getContext('2d')?.drawImage(image, 0, 0);
  return canvas.toDataURL('image/jpeg');
}
