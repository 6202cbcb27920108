import { Image } from 'react-native';
import logo from '@/assets/logo.png';
import { Row } from '../common/layout';
import { Text } from '../common/Text';

export function Brand({ onBand }: { onBand?: boolean }) {
  return (
    <Row>
      <Image source={logo} style={{ width: 40, height: 40 }} alt="" aria-hidden />
      <Text variant="title" color={onBand ? 'onBand' : 'green'} style={{ flexShrink: 1 }}>
        Bowls Club
      </Text>
    </Row>
  );
}
