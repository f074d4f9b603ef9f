import { Button } from './Button';
import { useOfflineReason } from './states/useOfflineReason';

/** A Button whose action needs the server. While offline, it is disabled and says so. */
export function OnlineButton({ disabledReason, ...buttonProps }) {
  const offlineReason = useOfflineReason();
  return <Button disabledReason={disabledReason ?? offlineReason} {...buttonProps} />;
}
