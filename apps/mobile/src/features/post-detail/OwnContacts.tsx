import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Post } from '@/api/generated/endpoints.schemas';
import { Row } from '@/components/Row';
import { RowGroup } from '@/components/RowGroup';

import { buildContactActions } from './contactActions';

/** Lets the owner check the contacts that other people get as buttons. */
export function OwnContacts({ post }: { post: Post }): ReactElement {
  const { t } = useTranslation();
  return (
    <RowGroup>
      {buildContactActions(post, t).map(
        ({ type, icon, value }) =>
          type !== 'sms' && (
            <Row key={type} icon={icon} label={t(`contacts.method.${type}`)} value={value} />
          )
      )}
    </RowGroup>
  );
}
