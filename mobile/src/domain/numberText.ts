import * as v from 'valibot';

export const NUMBER_TEXT_PATTERN = /^\d*\.?\d*$/;

/** What a numeric field holds: possibly blank, possibly unfinished like "3.". */
export const numberTextSchema = v.pipe(v.string(), v.regex(NUMBER_TEXT_PATTERN));
