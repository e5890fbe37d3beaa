import { Redirect } from 'expo-router';
import { useEffect, useState } from 'react';

import { useServices } from '../../services/context';
import type { PermissionName } from '../../services/permissions';
import { PermissionStep } from './PermissionStep';

const PERMISSION_NAMES = ['microphone', 'notifications'] as const;

/** Follows a sign-in that skips onboarding. Permissions belong to the phone, so a new one must be asked too. */
export function PermissionsScreen() {
  const { permissions } = useServices();
  const [undeterminedNames, setUndeterminedNames] = useState<PermissionName[]>();
  const [stepIndex, setStepIndex] = useState(0);

  useEffect(() => {
    void Promise.all(PERMISSION_NAMES.map((name) => permissions.getStatus(name))).then((statuses) =>
      setUndeterminedNames(PERMISSION_NAMES.filter((_, index) => statuses[index] === 'undetermined')),
    );
  }, [permissions]);

  if (!undeterminedNames) return null;
  const name = undeterminedNames[stepIndex];
  if (!name) return <Redirect href="/" />;
  return <PermissionStep key={name} name={name} steps={undeterminedNames} onDone={() => setStepIndex(stepIndex + 1)} />;
}
