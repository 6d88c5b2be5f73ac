import type { Feature } from '../../navigation/feature';
import { GroupDetailScreen } from './screens/GroupDetailScreen';
import { GroupsScreen } from './screens/GroupsScreen';

export const groupsFeature: Feature = { tabScreens: { Groups: GroupsScreen, GroupDetail: GroupDetailScreen } };
