import type { ReactElement, ReactNode } from 'react';

import { EmptyState } from '@/components/ui/empty-state';
import { useAnnouncement } from '@/hooks/use-announcement';

interface ErrorStateProps {
  title: string;
  body: string;
  onRetry: () => void;
  compact?: boolean;
  className?: string;
  children?: ReactNode;
}

export function ErrorState({ onRetry, ...rest }: ErrorStateProps): ReactElement {
  useAnnouncement(rest.title);
  return (
    <EmptyState
      role="alert"
      icon="alert-triangle"
      tone="danger"
      action={{ label: 'Try again', icon: 'refresh-cw', onPress: onRetry }}
      {...rest}
    />
  );
}
