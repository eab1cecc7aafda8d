import type { ReactNode } from 'react';
import { PaletteIcon } from '../../components/icons';
import { Notice } from '../../components/Notice';
import { ScanButton } from '../../components/ScanButton';

export function ScanFirstNotice(): ReactNode {
  return (
    <Notice
      icon={PaletteIcon}
      title="Scan to find your colors"
      message="We compare each piece with the colors from your scan."
    >
      <ScanButton />
    </Notice>
  );
}
