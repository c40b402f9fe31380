import type { Schema } from '@kiem/common/api';
import type { CompositeScreenProps, NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';

export type CareStackParams = {
  Picker: undefined;
  Home: undefined;
  Appointments: undefined;
  Appointment: { appointmentId: string };
  Scans: undefined;
  Documents: undefined;
  Dossier: undefined;
  AccessLog: undefined;
  Practice: undefined;
  Urgent: undefined;
};

export type TabParams = {
  Care: undefined;
  Extras: undefined;
  Settings: undefined;
};

export type RootStackParams = {
  Welcome: undefined;
  SignIn: { email?: string } | undefined;
  SecondFactor: { challenge: Schema<'SecondFactorChallenge'> };
  ForgotPassword: { email?: string } | undefined;
  /** `confirmedCode` is the invite that the user signed in for: it needs no further tap. */
  AcceptInvite: { confirmedCode?: string } | undefined;
  Tabs: NavigatorScreenParams<TabParams> | undefined;
  Gallery: { studyId: string };
  Document: { documentId: string };
};

export type RootScreenProps<Name extends keyof RootStackParams> = NativeStackScreenProps<
  RootStackParams,
  Name
>;

export type CareScreenProps<Name extends keyof CareStackParams> = CompositeScreenProps<
  NativeStackScreenProps<CareStackParams, Name>,
  RootScreenProps<'Tabs'>
>;
