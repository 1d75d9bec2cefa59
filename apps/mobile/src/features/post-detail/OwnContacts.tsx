import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Post } from '@/api/generated/endpoints.schemas';
import { Row } from '@/components/Row';
import { RowGroup } from '@/components/RowGroup';

import { buildContactActions } from './contactActions';
import { CopyContactBanner } from './CopyContactBanner';
import { copyContact, useContactOpener } from './useContactOpener';

/** Lets the owner read and try the contacts that other people get as buttons. */
export function OwnContacts({ post }: { post: Post }): ReactElement {
  const { t } = useTranslation();
  const { openContact, failedAction } = useContactOpener();
  return (
    <>
      <RowGroup>
        {buildContactActions(post, t).map(
          (action) =>
            action.type !== 'sms' && (
              <Row
                key={action.type}
                icon={action.icon}
                label={t(`contacts.method.${action.type}`)}
                value={action.value}
                onPress={() => openContact(action)}
                onLongPress={() => copyContact(action)}
              />
            )
        )}
      </RowGroup>
      {failedAction && <CopyContactBanner action={failedAction} />}
    </>
  );
}
