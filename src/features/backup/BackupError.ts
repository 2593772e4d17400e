import { i18n } from '../../i18n/i18n';
import { UserFacingError } from '../../utils/UserFacingError';

type BackupErrorReason =
    | 'foreignFile'
    | 'newerVersion'
    | 'decryptionFailed'
    | 'truncated'
    | 'corrupted'
    | 'limitExceeded'
    | 'readBackFailed';

export class BackupError extends UserFacingError {
    override name = 'BackupError';
    readonly reason: BackupErrorReason;

    constructor(reason: BackupErrorReason, options?: ErrorOptions) {
        super(i18n.t(`backup:errors.${reason}`), options);
        this.reason = reason;
    }
}
