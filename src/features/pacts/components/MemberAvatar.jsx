import { Avatar } from '../../../components';
import { useCurrentUser } from '../../../session';

export function MemberAvatar({ userId, ...avatarProps }) {
  const user = useCurrentUser();
  const isPartner = userId !== user.id;
  const name = (isPartner ? user.partner : user).displayName;
  return <Avatar name={name} isPartner={isPartner} {...avatarProps} />;
}
