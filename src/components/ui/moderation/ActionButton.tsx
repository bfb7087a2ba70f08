import type { ComponentProps, ReactNode } from 'react';

import { Button, ErrorBanner } from '@/components/ui/primitives';
import type { ModerationAction } from '@/hooks/moderation/useModerationAction';

interface ActionButtonProps extends Pick<
  ComponentProps<typeof Button>,
  'label' | 'icon' | 'variant'
> {
  action: ModerationAction;
}

/** Runs `action`, and shows its progress and its failure. */
export function ActionButton({ action, ...buttonProps }: ActionButtonProps): ReactNode {
  return (
    <>
      <ErrorBanner error={action.error} />
      <Button {...buttonProps} isLoading={action.isPending} onPress={action.runAction} />
    </>
  );
}
