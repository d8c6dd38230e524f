import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/ui/button';
import { FailureBanner } from '@/components/ui/failure-banner';
import { Text } from '@/components/ui/text';
import { useCommunity, useOnline } from '@/context/community-context';
import { useTask } from '@/hooks/use-task';

interface SignInButtonProps {
  onSignedIn?: () => void;
}

export function SignInButton({ onSignedIn }: SignInButtonProps): ReactElement {
  const { session } = useCommunity();
  const online = useOnline();
  const { run, busy, error } = useTask();

  async function signIn(): Promise<void> {
    if (await session.signIn()) onSignedIn?.();
  }

  return (
    <View className="w-full gap-2">
      <FailureBanner message={error} />
      <Button
        label="Sign in"
        icon="log-in"
        size="lg"
        busy={busy}
        busyLabel="Signing in…"
        disabled={!online}
        onPress={() => void run(signIn)}
      />
      {!online && (
        <Text variant="caption" className="text-center">
          Signing in needs a connection.
        </Text>
      )}
    </View>
  );
}
