import { useTranslation } from 'react-i18next';

import { Avatar, Icon, ListGroup, ListRow, SuccessView } from '@/components/ui';
import type { RequestDetail } from '@/types/generated';

interface RequestSentViewProps {
  request: RequestDetail;
  onView: () => void;
  onDone: () => void;
}

export function RequestSentView({ request, onView, onDone }: RequestSentViewProps) {
  const { t } = useTranslation('newRequest');
  return (
    <SuccessView
      title={t('sent.title')}
      message={t('sent.message', { count: request.centres.length })}
      action={{ label: t('sent.view'), onPress: onView }}
      secondaryAction={{ label: t('sent.done'), onPress: onDone }}
    >
      <ListGroup>
        {request.centres.map(({ id, name }) => (
          <ListRow
            key={id}
            title={name}
            leading={<Avatar name={name} size={36} />}
            trailing={<Icon name="checkmark-circle" color="success" />}
          />
        ))}
      </ListGroup>
    </SuccessView>
  );
}
