import { QueryClient, useQuery } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { CODE_SUBJECT_PATTERN, type InboxMail, listMails } from '../../support/mailInbox';
import { TEST_LOGINS } from '../../testLogins';

const queryClient = new QueryClient();

function findLatestCode(mails: InboxMail[], email: string): string | undefined {
  return mails
    .filter(({ to, subject }) => to[0]?.address === email && CODE_SUBJECT_PATTERN.test(subject))
    .at(-1)
    ?.subject.slice(0, 6);
}

export function TestLogins(): ReactNode {
  const { data: mails = [] } = useQuery(
    { queryKey: ['mails'], queryFn: () => listMails('/inbox'), refetchInterval: 1500 },
    queryClient,
  );
  return (
    <section>
      <h2>Test logins and latest codes</h2>
      {Object.values(TEST_LOGINS).map(({ email }) => (
        <p key={email} className="toolbar-row">
          <code>{email}</code>
          <code>{findLatestCode(mails, email) ?? '–'}</code>
        </p>
      ))}
    </section>
  );
}
