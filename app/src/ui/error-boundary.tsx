import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type { ReactNode } from 'react';
import { ErrorBoundary as Boundary, type FallbackProps, getErrorMessage } from 'react-error-boundary';
import { useMessages } from '../i18n/locale';
import { Button } from './button';
import { EmptyState } from './empty-state';
import { Stack } from './layout';
import { space, useColors } from './theme';

function Failure({ error, resetErrorBoundary }: FallbackProps) {
  const t = useMessages();
  return (
    <Stack justify="center" style={{ flexGrow: 1, padding: space.lg, backgroundColor: useColors().ground }}>
      <EmptyState
        icon={CircleAlert}
        title={t.common.crashTitle}
        message={t.common.crashMessage(getErrorMessage(error) ?? '')}
      >
        <Button label={t.common.tryAgain} onPress={() => resetErrorBoundary()} />
      </EmptyState>
    </Stack>
  );
}

export function ErrorBoundary({ children }: { children: ReactNode }) {
  return <Boundary FallbackComponent={Failure}>{children}</Boundary>;
}
