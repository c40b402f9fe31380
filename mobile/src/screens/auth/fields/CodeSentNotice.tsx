import type { Schema } from '@kiem/common/api';
import { useTranslation } from 'react-i18next';

import { Banner } from '../../../components/feedback/Banner';
import { isolateLeftToRight } from '../../../i18n/textTransforms';

interface CodeSentNoticeProps {
  channel: Schema<'InvitationChannel'>;
  target: string;
}

export function CodeSentNotice({ channel, target }: CodeSentNoticeProps) {
  const { t } = useTranslation();
  const isSms = channel === 'sms';
  return (
    <Banner
      icon={isSms ? 'chatbubble-outline' : 'mail-outline'}
      message={t(isSms ? 'auth.code.sentBySms' : 'auth.code.sentByEmail', {
        target: isolateLeftToRight(target),
      })}
    />
  );
}
