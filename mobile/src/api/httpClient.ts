import axios, { AxiosError, type AxiosInstance } from 'axios';

import type { Schema } from '@kiem/common/api';

import type { NetworkGateway } from '../gateways/network';
import { ApiError } from './ApiError';

const REQUEST_TIMEOUT_MS = 15_000;

function isErrorResponse(body: unknown): body is Schema<'ErrorResponse'> {
  return typeof body === 'object' && body !== null && 'code' in body && 'fields' in body;
}

export function toApiError({ code, response }: AxiosError): ApiError {
  if (!response) {
    return new ApiError(code === AxiosError.ETIMEDOUT ? 'timeout' : 'offline');
  }
  const { status, data, headers } = response;
  if (!isErrorResponse(data)) {
    // A proxy or a captive portal answered instead of the API.
    return new ApiError('service_unavailable', { status });
  }
  const retryAfterSeconds = Number(headers['retry-after']) || null;
  return new ApiError(data.code, { status, fields: data.fields, retryAfterSeconds });
}

/** Returns an instance without interceptors, whose requests reject with AxiosError. */
export function createAxiosInstance(network: NetworkGateway, signal?: AbortSignal): AxiosInstance {
  return axios.create({
    baseURL: network.apiUrl,
    adapter: network.httpAdapter,
    timeout: REQUEST_TIMEOUT_MS,
    transitional: { clarifyTimeoutError: true },
    signal,
  });
}

/** Returns a client without credentials, whose requests reject with ApiError. */
export function createHttpClient(network: NetworkGateway, signal?: AbortSignal): AxiosInstance {
  const client = createAxiosInstance(network, signal);
  client.interceptors.response.use(null, (error: unknown) => {
    throw axios.isAxiosError(error) ? toApiError(error) : error;
  });
  return client;
}
