import { type ReactElement, useContext, useState } from 'react';

import { setupScreens, signedOutScreens } from '../features/auth';
import type { FeatureScreens } from '../shared/navigation/routes';
import { SessionContext } from '../shared/session/SessionContext';
import { useAppSelector } from '../shared/store/hooks';
import { RoleGuard } from './RoleGuard';
import * as featureScreens from './screens';
import { ScreenStack } from './ScreenStack';
import { SessionTasks } from './SessionTasks';

const memberScreens = Object.values(featureScreens).reduce<FeatureScreens>(
  (allScreens, screens) => ({ ...allScreens, ...screens }),
  {},
);

function SignedInNavigator(): ReactElement {
  const needsSetup = useAppSelector(state => state.signedInUser.orgId === null);
  const [startedWithSetup] = useState(needsSetup);
  if (needsSetup) {
    return (
      <ScreenStack key="setup" screens={setupScreens} initialRouteNames={['OrganisationSetup']} />
    );
  }
  return (
    <ScreenStack
      key="member"
      screens={memberScreens}
      initialRouteNames={startedWithSetup ? ['Home', 'ObjectExplorer'] : ['Home']}
      Guard={RoleGuard}
    >
      <SessionTasks />
    </ScreenStack>
  );
}

export function RootNavigator(): ReactElement {
  if (useContext(SessionContext)) {
    return <SignedInNavigator />;
  }
  return <ScreenStack screens={signedOutScreens} initialRouteNames={['SignIn']} />;
}
