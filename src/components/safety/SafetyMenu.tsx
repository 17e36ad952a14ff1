import type { Person, ReportTarget } from '@sorrel/domain';
import Ban from 'lucide-react-native/icons/ban';
import Flag from 'lucide-react-native/icons/flag';
import UserRoundX from 'lucide-react-native/icons/user-round-x';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useAccountId } from '@/store';
import { useListBlockedPeopleQuery } from '@/store/server/safetyApi';

import { type MenuAction, MenuSheet } from '../overlays/MenuSheet';
import { Sheet } from '../overlays/Sheet';
import { useToast } from '../overlays/ToastProvider';
import { ReportForm } from './ReportForm';
import { useBlockActions } from './useBlockActions';
import { useIsSuspended } from './useIsSuspended';
import { useVerifiedEmailCheck } from './useVerifiedEmailCheck';

interface SafetyMenuProps {
  isOpen: boolean;
  onClose: () => void;
  title: string;
  subtitle?: string;
  /** The author of `post`, or the subject of the menu. No safety action applies to the member. */
  person: Person | undefined;
  post?: ReportTarget;
  /** Listed above the safety actions. */
  actions?: readonly MenuAction[];
  /** Tells the member that a block leaves a coaching plan running. */
  hasCoachingPlan?: boolean;
  onBlocked?: () => void;
}

/** It holds its own target, because the menu's owner clears `person` when the menu closes. */
interface ReportRequest {
  target: ReportTarget;
  personName: string;
  hasNote?: boolean;
}

/** A menu that ends with Report and Block, together with the report sheet. */
export function SafetyMenu({
  person,
  post,
  actions = [],
  hasCoachingPlan,
  onBlocked,
  ...menuProps
}: SafetyMenuProps): ReactElement {
  const { t } = useTranslation('safety');
  const accountId = useAccountId();
  const showToast = useToast();
  const isSuspended = useIsSuspended();
  const checkVerifiedEmail = useVerifiedEmailCheck();
  const { blockPerson, unblockPerson } = useBlockActions();
  const { data: blockedPeople } = useListBlockedPeopleQuery(undefined, { skip: !menuProps.isOpen });
  const [report, setReport] = useState<ReportRequest>();

  function formatReportTitle({ target, personName }: ReportRequest): string {
    return t(`report.actions.${target.type}`, { name: personName });
  }

  function createReportAction(request: ReportRequest): MenuAction {
    return {
      label: formatReportTitle(request),
      icon: request.target.type === 'person' ? UserRoundX : Flag,
      onPress: () => {
        // The sheet stays hidden while the confirmation screen covers this one.
        setReport(request);
        checkVerifiedEmail();
      },
    };
  }

  function createBlockAction(otherPerson: Person): MenuAction {
    const { id, name } = otherPerson;
    if (blockedPeople?.some((blockedPerson) => blockedPerson.id === id)) {
      const label = t('block.undoAction', { name });
      return { label, icon: Ban, onPress: () => unblockPerson(otherPerson) };
    }
    const note = hasCoachingPlan ? t('block.subscriptionNote') : undefined;
    return {
      label: t('block.action', { name }),
      icon: Ban,
      isDestructive: true,
      onPress: async () => (await blockPerson(otherPerson, note)) && onBlocked?.(),
    };
  }

  function listSafetyActions(): MenuAction[] {
    if (!person || person.id === accountId) return [];
    if (isSuspended) return [createBlockAction(person)];
    const targets: ReportTarget[] = [...(post ? [post] : []), { type: 'person', id: person.id }];
    return [
      ...targets.map((target) => createReportAction({ target, personName: person.name })),
      createBlockAction(person),
    ];
  }

  return (
    <>
      <MenuSheet {...menuProps} actions={[...actions, ...listSafetyActions()]} />
      <Sheet
        isOpen={report !== undefined}
        onClose={() => setReport(undefined)}
        title={report ? formatReportTitle(report) : ''}
        subtitle={report && t('report.subtitle', { name: report.personName })}
        hasUnsavedChanges={report?.hasNote}
      >
        {report && (
          <ReportForm
            target={report.target}
            onNoteChange={(note) => setReport({ ...report, hasNote: note.trim() !== '' })}
            onSent={() => {
              setReport(undefined);
              showToast({ message: t('report.sent') });
            }}
          />
        )}
      </Sheet>
    </>
  );
}
