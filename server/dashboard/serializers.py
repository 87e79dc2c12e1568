from activity.serializers import ActivitySerializer, SessionReportSerializer
from commands.serializers import CommandSerializer
from common.serializers import ApiSerializer
from households.serializers import ChildSerializer
from schedules.serializers import ScheduleSerializer


class DashboardSerializer(ApiSerializer):
    child = ChildSerializer()
    schedule = ScheduleSerializer(source="child.schedule")
    session = SessionReportSerializer(source="child.tablet.session", allow_null=True)
    activity = ActivitySerializer()
    commands = CommandSerializer(many=True)
    lastPing = CommandSerializer(source="last_ping", allow_null=True)


class ChildOverviewSerializer(ApiSerializer):
    child = ChildSerializer(source="*")
    session = SessionReportSerializer(source="tablet.session", allow_null=True)
