import type { ReactNode } from 'react';
import { Button } from './Button';
import { EmptyState } from './EmptyState';
import { ScrollContent } from './Screen';

/** Fills the window when the app cannot show its screens. */
export function ErrorFallback({
  title,
  message,
  onRetry,
}: {
  title: string;
  message: string;
  onRetry: () => void;
}): ReactNode {
  return (
    <ScrollContent>
      <EmptyState title={title} message={message}>
        <Button label="Try again" onPress={onRetry} />
      </EmptyState>
    </ScrollContent>
  );
}
