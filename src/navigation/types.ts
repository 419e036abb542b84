import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { ActionParamList } from './routes/actionRoutes';
import type { FormParamList } from './routes/formRoutes';
import type { ProfileParamList } from './routes/profileRoutes';
import type { ProjectParamList } from './routes/projectRoutes';

export type TabParamList = {
  Projects: undefined;
  Actions: undefined;
  Calendar: undefined;
  Search: undefined;
  Profile: undefined;
};

export type StackParamList = {
  Tabs: NavigatorScreenParams<TabParamList> | undefined;
} & ProjectParamList &
  FormParamList &
  ActionParamList &
  ProfileParamList;

export type ScreenProps<Name extends keyof StackParamList> = NativeStackScreenProps<
  StackParamList,
  Name
>;
