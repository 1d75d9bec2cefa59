from django.contrib import admin

from qiaolin.moderation.admin.action_log import ActionAdmin
from qiaolin.moderation.admin.cases import CaseAdmin
from qiaolin.moderation.admin.members import MemberAdmin
from qiaolin.moderation.models import Action, Case, Member

admin.site.site_header = admin.site.site_title = "Qiaolin moderation"
admin.site.index_title = "Overview"
admin.site.site_url = None

admin.site.register(Case, CaseAdmin)
admin.site.register(Member, MemberAdmin)
admin.site.register(Action, ActionAdmin)
