import type { ReactElement } from 'react';

import { Callout } from '@/components/ui/callout';
import { useAnnouncement } from '@/hooks/use-announcement';

interface FailureBannerProps {
  message: string | null | undefined;
}

/** Shows why an action failed, and nothing while it has not. */
export function FailureBanner({ message }: FailureBannerProps): ReactElement | null {
  useAnnouncement(message);
  return message ? <Callout role="alert" tone="danger" body={message} /> : null;
}
