import type { Schema } from '@kiem/common/api';
import type { CompositeScreenProps } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';

import type { RootScreenProps } from './routes';

export type SettingsStackParams = {
  SettingsOverview: undefined;
  ChangePassword: undefined;
  ChangeContact: { channel: Schema<'InvitationChannel'> };
  DeleteAccount: undefined;
  About: undefined;
  Faq: undefined;
  Privacy: undefined;
  Message: { kind: 'support' | 'feedback' };
};

export type SettingsScreenProps<Name extends keyof SettingsStackParams> = CompositeScreenProps<
  NativeStackScreenProps<SettingsStackParams, Name>,
  RootScreenProps<'Tabs'>
>;
