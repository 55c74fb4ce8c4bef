import { Avatar, ListGroup, ListRow } from '@/components/ui';
import type { CentreStaff } from '@/types/generated';

interface StaffListProps {
  staff: CentreStaff[];
  onPress?: (member: CentreStaff) => void;
}

export function StaffList({ staff, onPress }: StaffListProps) {
  return (
    <ListGroup>
      {staff.map((member) => (
        <ListRow
          key={member.id}
          leading={<Avatar name={member.fullName} />}
          title={`${member.title} ${member.fullName}`.trim()}
          description={member.specialty}
          onPress={onPress && (() => onPress(member))}
        />
      ))}
    </ListGroup>
  );
}
