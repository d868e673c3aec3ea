import type { Origin } from '@employee-records/core/import-messages';
import * as wire from '@employee-records/core/office';
import { useRef, useState } from 'react';
import type { Call } from '../../services/http';
import { post } from '../calls';
import { useSender } from '../store';

interface Draft {
  files: File[];
  overwrite: boolean;
  /** With `book` always given, Overwrite decides nothing about a book's entries. */
  answers: Omit<wire.UploadAnswers, 'sheets'>;
  sheets: { file: string; answers: wire.SheetAnswers }[];
}

const EMPTY: Draft = {
  files: [],
  overwrite: false,
  answers: { book: { each: {}, reason: null } },
  sheets: [],
};

function upload({ files, overwrite, answers, sheets }: Draft, confirm?: string): Call<wire.UploadReport> {
  const form = new FormData();
  form.append('answers', JSON.stringify({ ...answers, sheets: sheets.map(({ answers }) => answers) }));
  for (const file of files) form.append('files', file);
  return { ...post('uploads', wire.uploadReport)(form), params: { overwrite, confirm } };
}

const tooLarge = (files: File[]) =>
  files.length > wire.MOST_UPLOADED_FILES ||
  files.reduce((bytes, { size }) => bytes + size, 0) > wire.LARGEST_UPLOAD_BYTES;

/** The files in hand and the clerk's answers. Each change is previewed again. */
export function useUpload() {
  const sender = useSender<wire.UploadReport>({ writes: true });
  const [draft, setDraft] = useState(EMPTY);
  const [report, setReport] = useState<wire.UploadReport>();
  const [refusal, setRefusal] = useState<'tooLarge' | 'unreadable'>();
  const [saving, setSaving] = useState(false);
  const toPreview = useRef<Draft>(undefined);

  /** The clerk may go on answering while a preview is on its way. Only the last one is shown. */
  async function change(changed: Partial<Draft>) {
    const isUnderWay = toPreview.current !== undefined;
    toPreview.current = { ...(toPreview.current ?? draft), ...changed };
    setDraft(toPreview.current);
    setRefusal(undefined);
    if (changed.files) setReport(undefined);
    if (isUnderWay) return;
    sender.clear();
    while (toPreview.current) {
      const sent: Draft = toPreview.current;
      const reply = sent.files.length > 0 ? await sender.send(upload(sent)) : undefined;
      if (toPreview.current !== sent) continue;
      toPreview.current = undefined;
      setReport(reply?.data);
    }
  }

  /** Answers about rows and places do not outlive the file that they were about. */
  function replaceFiles(kept: File[], added: File[] = []) {
    const sheets = draft.sheets.filter(({ file }) => kept.some(({ name }) => name === file));
    return change({ ...EMPTY, files: [...kept, ...added], sheets });
  }

  const answersTo = (sheet: Origin): wire.SheetAnswers =>
    draft.sheets.find(({ answers }) => answers.of === wire.sheetId(sheet))?.answers ?? {};

  return {
    ...draft,
    report,
    refusal,
    sender,
    saving,
    answersTo,
    previewCall: upload(draft),
    retry: () => change({}),
    remove: (file: File) => replaceFiles(draft.files.filter((other) => other !== file)),
    setOverwrite: (overwrite: boolean) => change({ overwrite }),
    answer: (more: wire.UploadAnswers) => change({ answers: { ...draft.answers, ...more } }),

    answerSheet(sheet: Origin, more: wire.SheetAnswers) {
      const answers = { ...answersTo(sheet), ...more, of: wire.sheetId(sheet) };
      const others = draft.sheets.filter((other) => other.answers.of !== answers.of);
      return change({ sheets: [...others, { file: sheet.file, answers }] });
    },

    /** Keeps copies, so that what is confirmed is what was previewed, whatever Excel saves meanwhile. */
    async add(added: File[]) {
      const others = draft.files.filter((file) => !added.some(({ name }) => name === file.name));
      if (tooLarge([...others, ...added])) return setRefusal('tooLarge');
      await Promise.all(added.map(async (file) => new File([await file.arrayBuffer()], file.name))).then(
        (copies) => replaceFiles(others, copies),
        () => setRefusal('unreadable'),
      );
    },

    async confirm(fingerprint: string) {
      setSaving(true);
      const { data } = await sender.send(upload(draft, fingerprint));
      setSaving(false);
      if (!data) return;
      setReport(data);
      if (!data.dryRun && !data.stale && data.faultCount === 0) setDraft(EMPTY);
    },
  };
}
