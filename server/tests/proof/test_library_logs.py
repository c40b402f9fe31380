import json
import subprocess
import sys

import pytest

from dev.production_server import SERVER_DIRECTORY

EMAIL = "sanne@example.org"
# Logging is configured once for each process, in the order in which Uvicorn does it.
SCRIPT = """
import logging, sys, uvicorn
from kiem.logs import configure_logging, forward_library_logs

uvicorn.Config("unused")
configure_logging()
forward_library_logs()
logger_name, email = sys.argv[1:]
try:
    raise ValueError(email)
except ValueError:
    logging.getLogger(logger_name).exception(f"Failure for %s\\nContext: {email}", email)
"""


@pytest.mark.parametrize("logger_name", ["uvicorn.error", "sqlalchemy.pool"])
def test_library_error_is_a_json_line_without_its_values(logger_name):
    output = subprocess.check_output(
        [sys.executable, "-c", SCRIPT, logger_name, EMAIL],
        cwd=SERVER_DIRECTORY,
        stderr=subprocess.STDOUT,
        text=True,
    )

    assert json.loads(output)["error_type"] == "ValueError"
    assert EMAIL not in output
