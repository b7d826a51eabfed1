import type { DistortionId } from './distortion';
import type { EditorDraftOf } from './editorDraft';
import { createExcerpt } from './excerpt';
import type { LocalDate } from './localDate';
import { normaliseText } from './search';
import { isBlank } from './text';
import type {
  Emotion,
  ThoughtRecord,
  ThoughtRecordForm,
  ThoughtRecordStatus,
} from './thoughtRecord';
import { findStrongestEmotion } from './thoughtRecordEmotions';
import { convertRecordToForm } from './thoughtRecordForm';

const PASSAGE_FIELD_NAMES = [
  'situation',
  'balancedThought',
  'evidenceFor',
  'evidenceAgainst',
  'emotions',
] as const;

type PassageFieldName = (typeof PASSAGE_FIELD_NAMES)[number];

/** The excerpt that a list item shows below the thought. */
interface Passage {
  excerpt: string;
  /** `null` for the default field, which needs no label. */
  fieldName: PassageFieldName | null;
}

export interface ThoughtListItem {
  id: string;
  /** `unsaved` marks an editor draft. */
  status: ThoughtRecordStatus | 'unsaved';
  localDate: LocalDate | null;
  /** Dates an item that has no `localDate`. */
  timestamp: string;
  thoughtExcerpt: string;
  passage: Passage | null;
  distortionIds: DistortionId[];
  strongestEmotion: Emotion | null;
}

function getFieldText(form: ThoughtRecordForm, name: PassageFieldName): string {
  return name === 'emotions'
    ? form.emotions.map(emotion => emotion.name).join(', ')
    : form[name];
}

/** Takes the first field that contains one of `words`, or else the first non-blank one. */
function createPassage(
  form: ThoughtRecordForm,
  defaultName: PassageFieldName,
  words: readonly string[]
): Passage | null {
  const names = [defaultName, ...PASSAGE_FIELD_NAMES].filter(
    name => !isBlank(getFieldText(form, name))
  );
  const matchingName = names.find(name =>
    words.some(word => normaliseText(getFieldText(form, name)).includes(word))
  );
  const name = matchingName ?? names[0];
  if (!name) return null;
  return {
    excerpt: createExcerpt(getFieldText(form, name), words),
    fieldName: name === defaultName ? null : name,
  };
}

/** The passage shows a match for the `searchWords` that the thought's excerpt lacks. */
export function createThoughtListItem(
  record: ThoughtRecord,
  searchWords: readonly string[] = []
): ThoughtListItem {
  const thoughtExcerpt = createExcerpt(record.automaticThought, searchWords);
  const normalisedExcerpt = normaliseText(thoughtExcerpt);
  return {
    id: record.id,
    status: record.status,
    localDate: record.localDate,
    timestamp: record.createdAt,
    thoughtExcerpt,
    passage: createPassage(
      convertRecordToForm(record),
      record.status === 'complete' ? 'balancedThought' : 'situation',
      searchWords.filter(word => !normalisedExcerpt.includes(word))
    ),
    distortionIds: record.distortionIds,
    strongestEmotion: findStrongestEmotion(record.emotions),
  };
}

export function createUnsavedListItem({
  recordId,
  form,
  updatedAt,
}: EditorDraftOf<'thoughtRecord'>): ThoughtListItem {
  return {
    id: recordId,
    status: 'unsaved',
    localDate: null,
    timestamp: updatedAt,
    thoughtExcerpt: createExcerpt(form.automaticThought),
    passage: createPassage(form, 'situation', []),
    distortionIds: form.distortionIds,
    strongestEmotion: findStrongestEmotion(form.emotions),
  };
}
