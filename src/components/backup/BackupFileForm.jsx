// The parts that Restore and "Forgot PIN?" share. `fileForm` is the result of `useBackupFileForm`.
import { useState } from 'react';
import { Button } from '../common/Button';
import { Card } from '../common/Card';
import { MessagePanel } from '../common/MessagePanel';
import { BackupFileRow } from './BackupFileRow';
import { PassphraseField } from './PassphraseField';
import { TaskProgress } from './TaskProgress';

/** Shows `introduction` until a file is picked, then the passphrase form, then the progress. */
export function BackupFileForm({ fileForm, introduction, progressTitle }) {
  const { file, form, progress, isPicking, pickFile } = fileForm;
  const [isVisible, setIsVisible] = useState(false);

  if (progress) {
    return <TaskProgress icon={introduction.icon} title={progressTitle} progress={progress} />;
  }
  if (!file) return <MessagePanel {...introduction} />;
  return (
    <Card>
      <BackupFileRow file={file} />
      <PassphraseField
        form={form}
        name="passphrase"
        label="Passphrase"
        hint="The one chosen for this backup"
        isVisible={isVisible}
        onToggleVisibility={() => setIsVisible(!isVisible)}
      />
      <Button label="Choose another file" variant="text" isBusy={isPicking} onPress={pickFile} />
    </Card>
  );
}

/** The main button: it picks a file, and then submits the form. */
export function BackupFileButton({ fileForm, submitLabel }) {
  const { file, form, progress, isPicking, pickFile } = fileForm;
  if (file) {
    return (
      <Button
        label={submitLabel}
        isBusy={progress !== null}
        isDisabled={isPicking}
        onPress={form.submitForm}
      />
    );
  }
  return (
    <Button
      label="Choose backup file"
      icon="folder-open-outline"
      isBusy={isPicking}
      onPress={pickFile}
    />
  );
}
