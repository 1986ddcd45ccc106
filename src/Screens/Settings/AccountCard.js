import Card from '../../Controls/Card';
import IconBadge from '../../Controls/IconBadge';
import SummaryRow from '../../Controls/SummaryRow';
import Text from '../../Controls/Text';
import { formatServerUrl } from '../../Utils/formatters';

const getInitials = name =>
  name
    .trim()
    .split(/\s+/)
    .slice(0, 2)
    .map(word => Array.from(word)[0])
    .join('')
    .toUpperCase();

const AccountCard = ({ account }) => (
  <Card accessible>
    <SummaryRow
      left={
        <IconBadge>
          <Text
            aria-hidden
            variant="bodyStrong"
            color="primary"
            maxFontSizeMultiplier={1}
          >
            {getInitials(account.displayName)}
          </Text>
        </IconBadge>
      }
      title={account.displayName}
      detail={formatServerUrl(account.serverUrl)}
    />
  </Card>
);

export default AccountCard;
