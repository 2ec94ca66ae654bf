import type { ReactNode } from 'react';

import { Button, useSheet } from '../../ui';
import { SignOutSheet } from './sign-out-sheet';

/** For the screens from which Settings cannot be reached. */
export function SignOutButton(): ReactNode {
  const confirmation = useSheet();
  return (
    <>
      <Button isCompact variant="plain" label="Sign out" onPress={confirmation.openSheet} />
      <SignOutSheet {...confirmation.control} />
    </>
  );
}
