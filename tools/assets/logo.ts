const VIEW_SIZE = 1024;
const VIEW_CENTER = VIEW_SIZE / 2;

/** Clockwise from the base of the nape: skull, nose, chin, throat, neckline. */
const PROFILE_PATH = [
  'M296 772 C350 736 384 690 384 630',
  'C384 536 276 506 276 380 C276 254 380 164 508 164 C630 164 716 244 722 356',
  'C723 376 728 388 738 404 L768 450 C777 464 772 476 758 481 L738 488 C732 490 730 494 730 500',
  'C730 518 728 538 725 558 C718 604 686 626 644 622',
  'C608 619 590 644 590 686 C590 738 614 780 648 816',
  'C656 825 654 837 642 842 C530 890 392 874 294 800 C284 792 285 779 296 772 Z',
].join(' ');

const EYELID_PATH = 'M584 384 Q620 416 656 384';

const VERTEBRAE = [
  { x: 460, y: 526, radius: 21 },
  { x: 480, y: 604, radius: 24 },
  { x: 476, y: 688, radius: 27 },
  { x: 440, y: 770, radius: 30 },
];

const CHIN_LIFT_DEGREES = 5;

export interface LogoOptions {
  readonly pixelSize: number;
  /** At 1 the logo fills about 70% of the image's height. */
  readonly scale: number;
  readonly color: string;
  /** Transparent when omitted. */
  readonly backgroundColor?: string;
  readonly cornerRadiusPercent?: number;
}

/** The eyelid and vertebrae are masked out, so that they survive in alpha-only icons. */
export function createLogoSvg(options: LogoOptions): string {
  const { pixelSize, scale, color, backgroundColor = 'none', cornerRadiusPercent = 0 } = options;
  const circles = VERTEBRAE.map(
    ({ x, y, radius }) => `<circle cx="${x}" cy="${y}" r="${radius}"/>`,
  );
  return `
    <svg width="${pixelSize}" height="${pixelSize}" viewBox="0 0 ${VIEW_SIZE} ${VIEW_SIZE}">
      <mask id="logo">
        <g transform="scale(${scale}) rotate(${-CHIN_LIFT_DEGREES})"
           transform-origin="${VIEW_CENTER} ${VIEW_CENTER}">
          <path d="${PROFILE_PATH}" fill="white"/>
          <path d="${EYELID_PATH}" fill="none" stroke="black" stroke-width="24" stroke-linecap="round"/>
          ${circles.join('')}
        </g>
      </mask>
      <rect width="100%" height="100%" rx="${cornerRadiusPercent}%" fill="${backgroundColor}"/>
      <rect width="100%" height="100%" fill="${color}" mask="url(#logo)"/>
    </svg>`;
}
