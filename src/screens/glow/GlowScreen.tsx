import type { ReactNode } from 'react';
import { EmptyState } from '../../components/EmptyState';
import { IconButton } from '../../components/IconButton';
import { RotateCcwClockIcon, SettingsIcon } from '../../components/icons';
import { ScanIllustration } from '../../components/illustrations/illustrations';
import { ScanButton } from '../../components/ScanButton';
import { ScrollScreen } from '../../components/Screen';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useLatestAnalysis } from '../../hooks/useLatestAnalysis';
import { GlowProfile } from './GlowProfile';

export function GlowScreen(): ReactNode {
  const navigation = useAppNavigation();
  const analysis = useLatestAnalysis();
  return (
    <ScrollScreen
      key={analysis?.id}
      title="Glow Profile"
      needsConnection
      actions={
        <>
          <IconButton
            icon={RotateCcwClockIcon}
            label="History"
            onPress={() => navigation.navigate('History')}
          />
          <IconButton
            icon={SettingsIcon}
            label="Settings"
            onPress={() => navigation.navigate('Settings')}
          />
        </>
      }
    >
      {analysis ? (
        <GlowProfile analysis={analysis} isLatest />
      ) : (
        <EmptyState
          illustration={<ScanIllustration />}
          title="Start with one selfie"
          message="See your face shape, undertone, best colors and glow level."
        >
          <ScanButton />
        </EmptyState>
      )}
    </ScrollScreen>
  );
}
