import * as v from 'valibot';

export type DecodeFailure = 'damaged' | 'newerVersion';
export type DecodeResult<Value> = { status: 'ok'; value: Value } | { status: DecodeFailure };

/** A JSON object with a top-level `version`, validated on read. */
export interface VersionedFormat<Value> {
    encode(value: Value): string;
    decode(text: string): DecodeResult<Value>;
}

const envelopeSchema = v.pipe(v.string(), v.parseJson(), v.looseObject({ version: v.number() }));

export function createVersionedFormat<Value extends object>(
    version: number,
    schema: v.GenericSchema<unknown, Value>,
): VersionedFormat<Value> {
    return {
        encode: (value) => JSON.stringify({ version, ...value }),
        decode(text) {
            const envelope = v.safeParse(envelopeSchema, text);
            if (!envelope.success) return { status: 'damaged' };
            if (envelope.output.version > version) return { status: 'newerVersion' };
            const result = v.safeParse(schema, envelope.output, { abortEarly: true });
            if (!result.success || envelope.output.version !== version) return { status: 'damaged' };
            return { status: 'ok', value: result.output };
        },
    };
}
