import type { ComponentProps, ReactNode } from 'react';
import { useIsOffline } from '../../state/connectivity';
import { Button } from '../../ui/button';

/** A button that writes to the server, and so is disabled offline. */
export function SaveButton({ isDisabled, ...props }: ComponentProps<typeof Button>): ReactNode {
  const isOffline = useIsOffline();
  return <Button isDisabled={isDisabled || isOffline} {...props} />;
}
