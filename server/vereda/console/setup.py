"""Adds the web console to the application."""

from importlib import import_module

from flask import Flask, g

from vereda.accounts.web_sessions import init_web_sessions
from vereda.console.access import get_user, is_admin
from vereda.console.blueprints import PAGE_MODULE_NAMES
from vereda.console.formatting import TEMPLATE_FILTERS
from vereda.console.i18n import LANGUAGE_NAMES, get_language, init_i18n
from vereda.console.live import init_live_updates
from vereda.console.navigation import list_navigation_entries
from vereda.console.security import init_security
from vereda.console.subjects import get_asset_url, register_subject_assets
from vereda.console.urls import build_page_url
from vereda.projects.team import list_user_memberships


def init_templates(app: Flask) -> None:
    app.jinja_env.trim_blocks = True
    app.jinja_env.lstrip_blocks = True
    app.jinja_env.filters.update(TEMPLATE_FILTERS)
    app.jinja_env.globals.update(
        LANGUAGE_NAMES=LANGUAGE_NAMES,
        build_page_url=build_page_url,
        get_asset_url=get_asset_url,
        get_language=get_language,
        get_user=get_user,
        is_admin=is_admin,
        list_navigation_entries=list_navigation_entries,
        list_user_memberships=list_user_memberships,
    )
    app.context_processor(lambda: {"project": g.get("project")})


def init_console(app: Flask) -> None:
    init_i18n(app)
    init_security(app)
    init_web_sessions(app)
    init_templates(app)
    init_live_updates(app)
    register_subject_assets(app)
    for module_name in PAGE_MODULE_NAMES:
        app.register_blueprint(import_module(module_name).blueprint)
