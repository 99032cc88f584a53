import { EmptyState } from './EmptyState';
import { Screen } from './Screen';

interface NotFoundProps {
  title: string;
}

/** For a link to something that is not on this phone. */
export function NotFound({ title }: NotFoundProps) {
  return (
    <Screen title={title}>
      <EmptyState
        icon="trail-sign"
        title="Nothing here"
        text="Go back, and pick one from the list."
      />
    </Screen>
  );
}
