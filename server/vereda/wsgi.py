"""The WSGI application that gunicorn serves."""

import gc

from vereda.factory import create_app

# With Python's default of 700, collections take 40% of a page that loads a whole project.
ALLOCATIONS_PER_COLLECTION = 10_000

app = create_app()

gc.set_threshold(ALLOCATIONS_PER_COLLECTION)
# Modules, mappers and routes live as long as the process, so collections need not visit them.
gc.freeze()
