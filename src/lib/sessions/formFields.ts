import { DEFAULT_METHOD } from './method';
import { joinWeedTypes } from './names';
import {
  clearUnusedHerbicideFields,
  OPTIONAL_FIELD_DEFAULTS,
  sessionFieldsSchema,
  storedFieldsSchema,
  type NameField,
  type SessionFields,
} from './session';
import { floorToMinute } from '../time/dateTime';

type FieldsSchema = typeof sessionFieldsSchema;

export function getDefaultFields(now: Date): SessionFields {
  return {
    plot: '',
    weedType: '',
    method: DEFAULT_METHOD,
    startAt: floorToMinute(now).toISOString(),
    endAt: null,
    notes: '',
    ...OPTIONAL_FIELD_DEFAULTS,
  };
}

/** Returns the fields that "Log again" copies. */
export function getRepeatedFields(session: SessionFields): Partial<SessionFields> {
  const { plot, weedType, method, peopleCount, herbicideProduct, herbicideRate, treatedArea } =
    session;
  return { plot, weedType, method, peopleCount, herbicideProduct, herbicideRate, treatedArea };
}

function normalizeWeedType(weedType: string): string {
  const joinedWeeds = joinWeedTypes([weedType]);
  // Joining adds a space after each comma, which must not take valid text over the length limit.
  return joinedWeeds.length <= weedType.trim().length ? joinedWeeds : weedType;
}

/** Clears the hidden herbicide fields, and removes empty and repeated weeds from a changed list. */
export function normalizeFormFields(
  fields: SessionFields,
  storedFields: SessionFields | undefined,
): SessionFields {
  const isWeedTypeChanged = fields.weedType !== storedFields?.weedType;
  const weedType = isWeedTypeChanged ? normalizeWeedType(fields.weedType) : fields.weedType;
  return clearUnusedHerbicideFields({ ...fields, weedType });
}

/** An unchanged name is validated as a stored one, so that a format 1 session stays editable. */
export function getFormSchema(
  fields: SessionFields,
  storedFields: SessionFields | undefined,
): FieldsSchema {
  function getNameSchema(field: NameField): FieldsSchema['shape'][NameField] {
    const isChanged = fields[field] !== storedFields?.[field];
    return (isChanged ? sessionFieldsSchema : storedFieldsSchema).shape[field];
  }

  return sessionFieldsSchema.safeExtend({
    plot: getNameSchema('plot'),
    weedType: getNameSchema('weedType'),
  });
}
