export const CLOUD_ERROR_CODES = ['offline', 'signedOut', 'noDirectory', 'storageFull', 'accessLost'] as const;
export type CloudErrorCode = (typeof CLOUD_ERROR_CODES)[number];

/** A failure of the whole cloud directory whose cause the user can be told. */
export class CloudError extends Error {
    readonly code: CloudErrorCode;

    constructor(code: CloudErrorCode, options?: ErrorOptions) {
        super(`The cloud directory failed with code=${code}`, options);
        this.name = 'CloudError';
        this.code = code;
    }
}
