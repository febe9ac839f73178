import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Card, EnterTransition, ListRow, SectionHeading } from '../../../components';
import { usePartnerName } from '../../../session';
import { EntryIcon } from '../../entries';
import { formatSchedule } from '../wording';
import { MemberAvatar } from './MemberAvatar';
import { PactMenu } from './PactMenu';

function PactRow({ pact }) {
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const tone = pact.status === 'active' ? pact.tag : 'neutral';
  return (
    <EnterTransition>
      <ListRow
        leading={<EntryIcon entry={{ icon: pact.icon, tag: tone }} />}
        title={pact.title}
        subtitle={formatSchedule(pact)}
        trailing={<MemberAvatar userId={pact.ownerUserId} />}
        onPress={() => setIsMenuOpen(true)}
      />
      <PactMenu pact={pact} isOpen={isMenuOpen} onClose={() => setIsMenuOpen(false)} />
    </EnterTransition>
  );
}

/** The `pacts` that have `status`, under its heading. It renders nothing when there are none. */
export function PactSection({ status, pacts }) {
  const { t } = useTranslation('pacts');
  const partnerName = usePartnerName();
  const sectionPacts = pacts.filter((pact) => pact.status === status);
  if (sectionPacts.length === 0) return null;
  const title = t(`sections.${status}`, { name: partnerName });

  return (
    <>
      <SectionHeading>{title}</SectionHeading>
      <Card isList role="group" aria-label={title}>
        {sectionPacts.map((pact) => (
          <PactRow key={pact.id} pact={pact} />
        ))}
      </Card>
    </>
  );
}
