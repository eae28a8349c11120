import { promisify } from 'node:util';

import { FileError, type FileErrorCode } from '@waypurse/domain/files/validation';
import type { FieldValues } from '@waypurse/domain/records/schema';
import { MAX_FILE_BYTES } from '@waypurse/domain/records/tables/files';
import type { ErrorRequestHandler, IRouter, Request, Response } from 'express';
import multer, { MulterError } from 'multer';

import { getUserId } from '../auth/requireSession';
import { ApiError, createFieldError } from '../http/ApiError';
import { omitEmptyFields } from '../http/input';
import type { FileService } from './FileService';

const FILE_ERROR_STATUSES: Record<FileErrorCode, number> = {
  empty_file: 400,
  file_too_large: 413,
  unsupported_file_type: 415,
};

const parseMultipartBody = promisify(
  multer({ limits: { fileSize: MAX_FILE_BYTES, files: 1, fields: 20, fieldSize: 10_000 } }).single(
    'file',
  ),
);

/** The parser writes only to memory, so each of its errors is a fault in the request. */
function convertMultipartError(error: Error): ApiError | FileError {
  if (error instanceof MulterError && error.code === 'LIMIT_FILE_SIZE') {
    return new FileError('file_too_large');
  }
  return new ApiError(400, 'malformed_request', `Malformed multipart body: ${error.message}`);
}

async function readUpload(
  request: Request,
  response: Response,
): Promise<{ values: FieldValues; content: Buffer }> {
  try {
    await parseMultipartBody(request, response);
  } catch (error) {
    throw convertMultipartError(error as Error);
  }
  if (!request.file) throw createFieldError('file', 'Required, as a multipart file');
  return { values: omitEmptyFields(request.body), content: request.file.buffer };
}

const convertFileError: ErrorRequestHandler = (error, _request, _response, next) => {
  if (!(error instanceof FileError)) return next(error);
  next(ApiError.forField(FILE_ERROR_STATUSES[error.code], error.code, 'file', error.message));
};

export function addFileRoutes(router: IRouter, files: FileService): void {
  router.post('/vehicles/:id/documents', async (request, response) => {
    const { values, content } = await readUpload(request, response);
    const row = { ...values, vehicleId: request.params.id };
    response.json(await files.uploadFile(getUserId(response), 'vehicle-documents', row, content));
  });

  router.post('/attachments', async (request, response, next) => {
    // A JSON body belongs to the table's ordinary create route.
    if (request.is('json')) return next();
    const { values, content } = await readUpload(request, response);
    response.json(await files.uploadFile(getUserId(response), 'attachments', values, content));
  });

  router.get('/documents/:key', async ({ params }, response) => {
    const { mimeType, content } = await files.downloadFile(getUserId(response), params.key);
    response.attachment().type(mimeType).send(content);
  });

  router.use(convertFileError);
}
