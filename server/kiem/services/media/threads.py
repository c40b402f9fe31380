"""Bounded thread pools for file work, separate from the pool that serves other requests."""

import asyncio
from collections.abc import Callable
from concurrent.futures import ThreadPoolExecutor
from typing import TypeVar, TypeVarTuple

Arguments = TypeVarTuple("Arguments")
Result = TypeVar("Result")

# One decode at a time bounds a worker's memory by the largest bitmap, whatever the upload count.
DECODER_THREAD_COUNT = 1
STORAGE_THREAD_COUNT = 8

_decoder_executor = ThreadPoolExecutor(DECODER_THREAD_COUNT, thread_name_prefix="decoder")
_storage_executor = ThreadPoolExecutor(STORAGE_THREAD_COUNT, thread_name_prefix="storage")


async def run_decoder(function: Callable[[*Arguments], Result], *arguments: *Arguments) -> Result:
    return await asyncio.get_running_loop().run_in_executor(_decoder_executor, function, *arguments)


async def run_storage_call(
    function: Callable[[*Arguments], Result], *arguments: *Arguments
) -> Result:
    return await asyncio.get_running_loop().run_in_executor(_storage_executor, function, *arguments)
