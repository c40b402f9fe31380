import { useQuery } from '@tanstack/react-query';
import { Plus } from 'lucide-react';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { getStaffQuery } from '@/api/practice';
import { PageHeader, SectionHeader } from '@/components/layout/Headers';
import { QueryContent } from '@/components/layout/QueryContent';
import { Button } from '@/components/ui/Button';
import { useMembership } from '@/session/contexts';
import { InvitationTable } from './InvitationTable';
import { MemberTable } from './MemberTable';
import { InviteStaffDialog } from './InviteStaffDialog';

export function StaffPage() {
  const { t } = useTranslation(['practice', 'common']);
  const staffQuery = useQuery(getStaffQuery(useMembership().practiceId));
  const [isInviting, setIsInviting] = useState(false);

  return (
    <>
      <PageHeader
        title={t('common:navigation.staff')}
        subtitle={staffQuery.data && t('staff.count', { count: staffQuery.data.members.length })}
        actions={
          <Button variant="primary" icon={Plus} onClick={() => setIsInviting(true)}>
            {t('invitations.create')}
          </Button>
        }
      />
      <QueryContent query={staffQuery}>
        {({ members, invitations }) => (
          <>
            <MemberTable members={members} />
            {invitations.length > 0 && (
              <div className="mt-6">
                <SectionHeader title={t('invitations.title')} />
                <InvitationTable invitations={invitations} />
              </div>
            )}
          </>
        )}
      </QueryContent>
      {isInviting && <InviteStaffDialog onClose={() => setIsInviting(false)} />}
    </>
  );
}
