import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet } from 'react-native';

import { type MessageInput, messageInput } from '@/contract/chat/shapes';
import { newId } from '@/device/new-id';
import { issueSentence } from '@/utils/issue-sentence';
import { useFormat } from '@/utils/use-format';

import { useDiscardGuard } from '../discard-guard';
import { Input } from '../fields/input';
import { IconButton } from '../icon-button';
import { Row, Stack } from '../layout';
import { toast } from '../toast';

interface ComposerProps {
  threadId: string;
  onSend: (message: MessageInput) => void;
}

export function Composer({ threadId, onSend }: ComposerProps): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const [text, setText] = useState('');
  const blank = text.trim() === '';
  useDiscardGuard(!blank);

  function send(): void {
    if (blank) return;
    const { data, error } = messageInput.safeParse({ id: newId(), threadId, text });
    if (data) {
      onSend(data);
      setText('');
    }
    for (const issue of error?.issues ?? []) toast(issueSentence(t, format, issue), { error: true });
  }

  return (
    <Row align="flex-end">
      <Stack grow>
        <Input
          compact
          // In a browser Enter sends. On a phone it starts a line, and the box grows.
          multiline={Platform.OS !== 'web'}
          blurOnSubmit={false}
          aria-label={t('chat.message')}
          placeholder={t('chat.message')}
          autoComplete="off"
          value={text}
          onChangeText={setText}
          onSubmitEditing={send}
          style={styles.input}
        />
      </Stack>
      <IconButton variant="primary" icon="arrow-up" label={t('chat.send')} disabled={blank} onPress={send} />
    </Row>
  );
}

const styles = StyleSheet.create({ input: { maxHeight: 120 } });
