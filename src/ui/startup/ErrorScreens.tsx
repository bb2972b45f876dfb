import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type { FallbackProps } from 'react-error-boundary';
import { Screen } from '../components/Screen';
import { StatusView } from '../components/StatusView';
import { Button } from '../controls/Button';

interface RetryScreenProps {
  title: string;
  message: string;
  onRetry: () => void;
}

function RetryScreen({ title, message, onRetry }: RetryScreenProps) {
  return (
    <Screen>
      <StatusView
        icon={CircleAlert}
        tone="error"
        title={title}
        message={message}
        actions={<Button label="Retry" onPress={onRetry} />}
      />
    </Screen>
  );
}

export function DatabaseErrorScreen({ onRetry }: Pick<RetryScreenProps, 'onRetry'>) {
  return (
    <RetryScreen
      title="Couldn't open your projects"
      message="Nothing was deleted. If your phone is low on storage, free some space and try again."
      onRetry={onRetry}
    />
  );
}

export function RenderErrorScreen({ resetErrorBoundary }: FallbackProps) {
  return (
    <RetryScreen
      title="Something went wrong"
      message="Your projects and recordings are safe."
      onRetry={resetErrorBoundary}
    />
  );
}
