import {
  BadRequestException,
  Injectable,
  StandardSchemaValidationPipe,
} from '@nestjs/common'

/** Reports all issues in one `message` string, where Nest sends an array. */
@Injectable()
export class ValidationPipe extends StandardSchemaValidationPipe {
  constructor() {
    super({
      exceptionFactory: (issues) =>
        new BadRequestException(this.formatIssueMessages(issues).join('; ')),
    })
  }
}
