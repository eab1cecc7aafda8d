import { mkdir } from 'node:fs/promises';
import path from 'node:path';
import sharp from 'sharp';

const PAGE_COLOR = '#131313';
const ANDROID_DIRECTORY = 'android/app/src/main/res/drawable-xxxhdpi';
const IOS_DIRECTORY = 'ios/Becoming/Images.xcassets';

interface IconFile {
  outputPath: string;
  sidePx: number;
  /** The side of the visible area. The mark fits a circle of about 82 units. */
  viewSide: number;
  paint?: string;
  isOpaque?: boolean;
}

const ICON_FILES: IconFile[] = [
  {
    outputPath: `${IOS_DIRECTORY}/AppIcon.appiconset/AppIcon.png`,
    sidePx: 1024,
    viewSide: 90,
    isOpaque: true,
  },
  { outputPath: `${IOS_DIRECTORY}/LaunchLogo.imageset/LaunchLogo.png`, sidePx: 360, viewSide: 76 },
  { outputPath: `${ANDROID_DIRECTORY}/ic_launcher_foreground.png`, sidePx: 432, viewSide: 136 },
  { outputPath: `${ANDROID_DIRECTORY}/launch_logo.png`, sidePx: 480, viewSide: 76 },
  {
    outputPath: `${ANDROID_DIRECTORY}/ic_notification.png`,
    sidePx: 96,
    viewSide: 72,
    paint: '#FFFFFF',
  },
];

/** Draws the mark: a face oval with a side parting, a smile and a sparkle. */
function createIconSvg({ sidePx, viewSide, paint = 'url(#accent)' }: IconFile): string {
  return `<svg xmlns="http://www.w3.org/2000/svg" width="${sidePx}" height="${sidePx}"
      viewBox="${-viewSide / 2} ${-viewSide / 2} ${viewSide} ${viewSide}">
    <linearGradient id="accent" gradientUnits="userSpaceOnUse" x1="-22" y1="-26" x2="24" y2="28">
      <stop stop-color="#FF6B9D"/><stop offset="1" stop-color="#FF6B35"/>
    </linearGradient>
    <ellipse rx="22" ry="28" fill="none" stroke="${paint}" stroke-width="4.5"/>
    <path d="M-22 2A22 28 0 1 1 22-2C15-5 10-10 7-16C1-7-10-2-22 2Z" fill="${paint}"/>
    <path d="M-7 13q7 6 14 0" fill="none" stroke="${paint}" stroke-width="3.5" stroke-linecap="round"/>
    <path d="M26-31q1 6 7 7q-6 1-7 7q-1-6-7-7q6-1 7-7Z" fill="${paint}"/>
  </svg>`;
}

async function writeIcon(file: IconFile): Promise<void> {
  await mkdir(path.dirname(file.outputPath), { recursive: true });
  await sharp(Buffer.from(createIconSvg(file)))
    .flatten(file.isOpaque ? { background: PAGE_COLOR } : false)
    .toFile(file.outputPath);
}

void Promise.all(ICON_FILES.map(writeIcon));
