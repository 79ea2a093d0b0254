import type { ReactElement } from 'react';
import type { Look } from '../config/looks';
import { useTheme } from '../hooks/display';
import { useAnnouncement } from '../hooks/useAnnouncement';
import AppText from './AppText';
import Box from './Box';
import Icon from './Icon';

interface NoticeProps extends Look {
  title: string;
  detail?: string;
}

export default function Notice({ hue, icon, title, detail }: NoticeProps): ReactElement {
  const { tint, text } = useTheme()[hue];
  useAnnouncement(title);
  return (
    <Box
      role="alert"
      className="flex-row items-center gap-3 rounded-2xl px-3.5 py-3"
      style={{ backgroundColor: tint }}>
      <Icon name={icon} color={text} size={24} />
      <Box className="flex-1">
        <AppText variant="strong" color={text}>
          {title}
        </AppText>
        {detail && (
          <AppText variant="caption" color={text}>
            {detail}
          </AppText>
        )}
      </Box>
    </Box>
  );
}
