import type { ComponentType } from 'react';

import { ListScreen } from '../screens/list/ListScreen';

export const getListScreen = (): ComponentType => ListScreen;
